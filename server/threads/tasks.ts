import { previewSheet } from '../csv/preview';
import { printDocument } from '../reports/documents';
import type { ReadPicture } from '../reports/photo-grid';

const TASKS = { printDocument, previewSheet };

type TaskName = keyof typeof TASKS;
type Input<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[0];
type Result<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
type Task<Name extends TaskName> = (
  input: Input<Name>,
  read: ReadPicture,
) => Result<Name> | Promise<Result<Name>>;

/**
 * Runs work that computes for long without a pause. What goes in and comes out must be plain data: a Buffer reaches
 * another thread as a bare Uint8Array.
 */
export type RunTask = <Name extends TaskName>(name: Name, input: Input<Name>) => Promise<Result<Name>>;

export function onThisThread(readPicture: ReadPicture): RunTask {
  const tasks: { [Name in TaskName]: Task<Name> } = TASKS;
  return async <Name extends TaskName>(name: Name, input: Input<Name>): Promise<Result<Name>> =>
    await tasks[name](input, readPicture);
}
