import { createDeadline, type Deadline } from './createDeadline';

/** The stores' deadlines, checked together on resume and on each API request. */
export interface DeadlineGroup {
  /** The deadline stays in the group for the life of the process. */
  create(onDue: () => void): Deadline;
  checkAll(): void;
}

export function createDeadlineGroup(): DeadlineGroup {
  const deadlines: Deadline[] = [];
  return {
    create(onDue) {
      const deadline = createDeadline(onDue);
      deadlines.push(deadline);
      return deadline;
    },
    checkAll() {
      deadlines.forEach(deadline => deadline.check());
    },
  };
}
