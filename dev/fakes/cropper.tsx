import {useRef, useState} from 'react';
import type {CSSProperties, PointerEvent, ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

import {clamp, constrainRect} from '../../services/device/imageGeometry';
import type {
  CropOptions,
  Cropper,
  PixelRect,
} from '../../services/device/types';
import {DialogHeader} from '../../services/device/DialogHeader';

const MIN_EDGE_PX = 16;
const HANDLE_SIZE = 28;

function resizeRect(
  rect: PixelRect,
  width: number,
  height: number,
  {image, aspectRatio}: CropOptions,
): PixelRect {
  const maxWidth = image.width - rect.x;
  const maxHeight = image.height - rect.y;
  if (aspectRatio === null) {
    return {
      ...rect,
      width: clamp(width, MIN_EDGE_PX, maxWidth),
      height: clamp(height, MIN_EDGE_PX, maxHeight),
    };
  }
  const lockedWidth = clamp(
    width,
    MIN_EDGE_PX,
    Math.min(maxWidth, maxHeight * aspectRatio),
  );
  return {...rect, width: lockedWidth, height: lockedWidth / aspectRatio};
}

function getInitialRect(options: CropOptions): PixelRect {
  const {image} = options;
  const {width, height} = resizeRect(
    {...image, x: 0, y: 0},
    image.width,
    image.height,
    options,
  );
  return {
    x: (image.width - width) / 2,
    y: (image.height - height) / 2,
    width,
    height,
  };
}

interface CropDialogProps {
  options: CropOptions;
  onClose: (rect: PixelRect | null) => void;
}

function CropDialog({options, onClose}: CropDialogProps): ReactElement {
  const {image, colors, labels} = options;
  const [rect, setRect] = useState(() => getInitialRect(options));
  const drag = useRef({x: 0, y: 0, rect, isResizing: false});
  const scale = Math.min(
    (window.innerWidth - 48) / image.width,
    (window.innerHeight - 160) / image.height,
  );

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    drag.current = {
      x: event.clientX,
      y: event.clientY,
      rect,
      isResizing: event.target !== event.currentTarget,
    };
  }

  function continueDrag(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) {
      return;
    }
    const start = drag.current.rect;
    const deltaX = (event.clientX - drag.current.x) / scale;
    const deltaY = (event.clientY - drag.current.y) / scale;
    setRect(
      drag.current.isResizing
        ? resizeRect(
            start,
            start.width + deltaX,
            start.height + deltaY,
            options,
          )
        : constrainRect(
            {...start, x: start.x + deltaX, y: start.y + deltaY},
            image,
          ),
    );
  }

  const frame = {
    left: rect.x * scale,
    top: rect.y * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  };
  return (
    <div
      role="dialog"
      aria-label={labels.title}
      style={{...styles.dialog, background: colors.background}}>
      <DialogHeader
        labels={labels}
        colors={colors}
        onCancel={() => onClose(null)}
        onConfirm={() => onClose(constrainRect(rect, image))}
      />
      <div style={styles.stage}>
        <div style={styles.picture}>
          <img
            alt=""
            src={image.uri}
            width={image.width * scale}
            height={image.height * scale}
          />
          <div
            data-testid="crop-frame"
            style={{...styles.frame, ...frame}}
            onPointerDown={startDrag}
            onPointerMove={continueDrag}>
            <div
              data-testid="crop-handle"
              style={{...styles.handle, background: colors.accent}}
            />
          </div>
        </div>
      </div>
    </div>
  );
}

export const cropper: Cropper = {
  selectCropRect: options =>
    new Promise(resolve => {
      const container = document.body.appendChild(
        document.createElement('div'),
      );
      const root = createRoot(container);
      const close = (rect: PixelRect | null) => {
        root.unmount();
        container.remove();
        resolve(rect);
      };
      root.render(<CropDialog options={options} onClose={close} />);
    }),
};

const styles = {
  dialog: {
    position: 'fixed',
    inset: 0,
    zIndex: 10000,
    display: 'flex',
    flexDirection: 'column',
  },
  stage: {flex: 1, display: 'grid', placeItems: 'center', overflow: 'hidden'},
  picture: {position: 'relative', display: 'flex', userSelect: 'none'},
  frame: {
    position: 'absolute',
    outline: '2px solid white',
    boxShadow: '0 0 0 100vmax rgb(0 0 0 / 55%)',
    cursor: 'move',
    touchAction: 'none',
  },
  handle: {
    position: 'absolute',
    right: -HANDLE_SIZE / 2,
    bottom: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: '50%',
    cursor: 'nwse-resize',
  },
} satisfies Record<string, CSSProperties>;
