import {createFieldRegisters, mergeRegisters} from './merge';
import type {Registers, SyncedRecord} from './merge';

export const BOARD_TYPES = [
  'shortboard',
  'longboard',
  'fish',
  'midlength',
  'gun',
  'foamie',
  'other',
] as const;

export type BoardType = (typeof BOARD_TYPES)[number];

export interface BoardValues {
  name: string;
  type: BoardType;
  lengthIn: number | null;
}

export interface Board extends BoardValues {
  id: string;
  retired: boolean;
}

export interface BoardRecord extends Board, SyncedRecord {
  deleted: boolean;
}

export const BOARD_REGISTERS: Registers<BoardRecord> = createFieldRegisters([
  'name',
  'type',
  'lengthIn',
  'retired',
  'deleted',
]);

export function mergeBoards(
  stored: BoardRecord,
  incoming: BoardRecord,
): BoardRecord {
  return mergeRegisters(BOARD_REGISTERS, stored, incoming);
}
