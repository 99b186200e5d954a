import { expect, test } from 'vitest';
import { assignPlayer, createMatchForm, findEmptyPosition, getChosenLineup } from './matchForm';

const mara = { userId: 'mara', name: 'Mara' };
const jonas = { userId: 'jonas', name: 'Jonas' };
const lena = { userId: 'lena', name: 'Lena' };
const singlesForm = createMatchForm({ sideB: [jonas] }, mara, 5);

test('choosing a player who is already in the line-up swaps the two positions', () => {
  const form = assignPlayer(singlesForm, { side: 'A', playerIndex: 0 }, jonas);

  expect(getChosenLineup(form)).toEqual({ sideA: [jonas], sideB: [mara] });
});

test("a switch to doubles asks for the user's partner first", () => {
  expect(findEmptyPosition({ ...singlesForm, type: 'doubles' })).toEqual({ side: 'A', playerIndex: 1 });
});

test('a switch back to singles leaves the partner out', () => {
  const doublesForm = assignPlayer({ ...singlesForm, type: 'doubles' }, { side: 'A', playerIndex: 1 }, lena);

  expect(getChosenLineup({ ...doublesForm, type: 'singles' })).toEqual({ sideA: [mara], sideB: [jonas] });
});
