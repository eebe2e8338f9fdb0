import type { Person } from './person';

// Each takes one step on an open job screen, in English.

/** In an open step sheet. A courier who is far from the stop first says that it is the right place. */
export async function confirmWithPhoto(courier: Person, confirm: string | RegExp): Promise<void> {
  const [rightPlace, sample] = [
    courier.button('This is the right place'),
    courier.button('Use a sample photo'),
  ];
  await rightPlace.or(sample).waitFor();
  if (await rightPlace.isVisible()) await rightPlace.click();
  await sample.click();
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

/** At one door of several. A gift's card is shown first. */
export async function dropOff(courier: Person): Promise<void> {
  const [card, delivered] = [courier.button('Show the card'), courier.button('Mark delivered')];
  await card.or(delivered).waitFor();
  if (await card.isVisible()) {
    await card.click();
    await courier.tap('Done');
  }
  await delivered.click();
  await confirmWithPhoto(courier, 'Confirm delivery');
}

/** At the last door. */
export async function handOver(courier: Person): Promise<void> {
  await dropOff(courier);
  await courier.sees('Job done');
}

/** All that is asked for at this door. */
export async function collectInFull(courier: Person): Promise<void> {
  await courier.tap('Enter the cash collected');
  await confirmWithPhoto(courier, /^The full /);
  await courier.tap('Confirm collection');
}

export async function cantDeliver(courier: Person): Promise<void> {
  await courier.tap("Can't deliver");
  await courier.tap('Nobody answers');
  await courier.tap('Tell the customer');
}

/** At a return stop, after any cash. */
export async function giveBack(courier: Person): Promise<void> {
  await courier.tap('Mark returned');
  await confirmWithPhoto(courier, 'Confirm return');
}
