import { hash } from 'node:crypto';

/** Choices that follow from a seed. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string) {}

  /** Another run of choices, which does not depend on how many were taken from this one. */
  fork(name: string): Dice {
    return new Dice(`${this.seed}/${name}`);
  }

  /** A whole number from `min` to `max`, both included. */
  between(min: number, max: number): number {
    return (
      min + (parseInt(hash('sha256', `${this.seed} ${this.rolls++}`).slice(0, 12), 16) % (max - min + 1))
    );
  }

  percent(chance: number): boolean {
    return this.between(1, 100) <= chance;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)]!;
  }
}
