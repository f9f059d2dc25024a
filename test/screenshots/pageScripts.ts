// Playwright runs these functions in the page, so none may use an import's value.
import type {ThemeId} from '../../models/preferences';
import type {AccountController} from '../../services/account';
import type {DeviceServices} from '../../services/device/types';

interface Fiber {
  memoizedProps: Record<string, unknown> | null;
  return: Fiber | null;
}

declare global {
  interface Window {
    /** Lists the React props from `element` upward, through its first `hostCount` DOM elements. */
    listReactProps(
      element: Element,
      hostCount?: number,
    ): Record<string, unknown>[];
  }
}

/** Exposes the props that react-native-web leaves out of the DOM, such as hitSlop. */
export function installPropReader(): void {
  window.listReactProps = (element, hostCount = 1) => {
    const propsList = [];
    let fiber: (Fiber & {type?: unknown}) | null | undefined = Object.entries(
      element,
    ).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
    for (let count = 0; fiber; fiber = fiber.return) {
      count += Number(typeof fiber.type === 'string');
      if (count > hostCount) {
        break;
      }
      propsList.push(fiber.memoizedProps ?? {});
    }
    return propsList;
  };
}

/** Makes the call that Settings makes, which also works offline and signed out. */
export async function applyTheme(themeId: ThemeId): Promise<void> {
  const controller = window
    .listReactProps(document.querySelector('#root [dir]')!, Infinity)
    .map(props => props.value as Partial<AccountController> | undefined)
    .find(value => value?.setPreferences) as AccountController;
  await controller.setPreferences({themeId});
}

/** The browser's file chooser has no permission, so this replaces the picker's result. */
export function denyLibraryAccess(): void {
  const {mediaPicker} = window
    .listReactProps(document.querySelector('#root [dir]')!, Infinity)
    .map(props => props.value as Partial<DeviceServices> | undefined)
    .find(value => value?.mediaPicker) as DeviceServices;
  mediaPicker.pickFromLibrary = async () => ({status: 'permissionDenied'});
}

/** Drops zero-delay timers, which stalls work that yields between batches. Returns the undo function. */
export function dropZeroDelayTimers(): () => void {
  const {setTimeout: originalSetTimeout} = window;
  Object.assign(window, {
    setTimeout: (callback: () => void, delayMs?: number) =>
      delayMs === 0 ? 0 : originalSetTimeout(callback, delayMs),
  });
  return () => Object.assign(window, {setTimeout: originalSetTimeout});
}

/** Scales text as React Native does, within its maxFontSizeMultiplier and allowFontScaling. */
export function enlargeText(fontScale: number): void {
  const elements = document.querySelectorAll<HTMLElement>(
    'body [dir]:not(:has(div)), [dir] span, input, textarea',
  );
  const rules = [...elements].map((element, index) => {
    const scale = Math.min(
      fontScale,
      ...window
        .listReactProps(element)
        .map(props =>
          props.allowFontScaling === false
            ? 1
            : Number(props.maxFontSizeMultiplier ?? Infinity),
        ),
    );
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), {
      id: 'font-scale',
      textContent: rules.join('\n'),
    }),
  );
}

export function resetText(): void {
  document.getElementById('font-scale')?.remove();
}

/** Centers `element`, unless it is already clear of the header and the footer. */
export function revealElement(element: Element): void {
  const {top} = element.getBoundingClientRect();
  if (top < innerHeight * 0.15 || top > innerHeight * 0.75) {
    element.scrollIntoView({block: 'center'});
  }
}

/** Resolves once the DOM has stopped changing, or after a timeout if it never does. */
export function waitUntilSettled(): Promise<void> {
  const QUIET_PERIOD_MS = 200;
  const TIMEOUT_MS = 3000;
  return new Promise(resolve => {
    let timer = setTimeout(finishWaiting, QUIET_PERIOD_MS);
    const observer = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(finishWaiting, QUIET_PERIOD_MS);
    });
    function finishWaiting() {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    setTimeout(finishWaiting, TIMEOUT_MS);
  });
}
