import Barrel from '../../assets/stickers/barrel.svg';
import Coffee from '../../assets/stickers/coffee.svg';
import DawnPatrol from '../../assets/stickers/dawn-patrol.svg';
import Fin from '../../assets/stickers/fin.svg';
import Firing from '../../assets/stickers/firing.svg';
import Glassoff from '../../assets/stickers/glassoff.svg';
import GoneSurfing from '../../assets/stickers/gone-surfing.svg';
import Hibiscus from '../../assets/stickers/hibiscus.svg';
import Offshore from '../../assets/stickers/offshore.svg';
import Palm from '../../assets/stickers/palm.svg';
import Shaka from '../../assets/stickers/shaka.svg';
import SharkFin from '../../assets/stickers/shark-fin.svg';
import Shell from '../../assets/stickers/shell.svg';
import Stoked from '../../assets/stickers/stoked.svg';
import Sun from '../../assets/stickers/sun.svg';
import Surfboards from '../../assets/stickers/surfboards.svg';
import Van from '../../assets/stickers/van.svg';
import Wax from '../../assets/stickers/wax.svg';
import Whale from '../../assets/stickers/whale.svg';
import Wipeout from '../../assets/stickers/wipeout.svg';

/** Saved edits store these keys, so none may be renamed or removed. */
export const STICKERS = {
  glassoff: Glassoff,
  barrel: Barrel,
  shaka: Shaka,
  surfboards: Surfboards,
  dawnPatrol: DawnPatrol,
  stoked: Stoked,
  van: Van,
  palm: Palm,
  sun: Sun,
  sharkFin: SharkFin,
  offshore: Offshore,
  hibiscus: Hibiscus,
  wax: Wax,
  fin: Fin,
  shell: Shell,
  whale: Whale,
  coffee: Coffee,
  firing: Firing,
  wipeout: Wipeout,
  goneSurfing: GoneSurfing,
};

export type StickerId = keyof typeof STICKERS;

export const STICKER_IDS = Object.keys(STICKERS) as StickerId[];

export function isStickerId(value: string): value is StickerId {
  return STICKER_IDS.some(stickerId => stickerId === value);
}
