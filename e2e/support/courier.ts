import type { Person } from './person';

/** In an open step sheet. */
export async function confirmWithPhoto(courier: Person, confirm: string): Promise<void> {
  await courier.tap('Use a sample photo');
  await courier.button('Remove photo').waitFor();
  await courier.tap(confirm);
}

export async function takeCash(courier: Person): Promise<void> {
  await courier.tap(/^Record .* in cash$/);
  await courier.tap('I have the cash');
}

export async function pickUp(courier: Person): Promise<void> {
  await courier.tap('Mark picked up');
  await confirmWithPhoto(courier, 'Confirm pick-up');
}

export async function handOver(courier: Person): Promise<void> {
  await courier.tap('Mark delivered');
  await confirmWithPhoto(courier, 'Confirm delivery');
  await courier.sees('Job done');
}
