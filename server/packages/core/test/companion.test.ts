import { expect, it } from 'vitest';
import { getRequiredPermission, getRetrospectivePeriodError } from '../src/companion';

it.each([
  [{ kind: 'createItem' }, 'createItems'],
  [{ kind: 'createRecord' }, 'createItems'],
  [{ kind: 'changeItem', change: { action: 'letGo' } }, 'editItems'],
  [{ kind: 'changeItem', change: { action: 'delete' } }, 'deleteItems'],
  [
    {
      kind: 'chooseItem',
      options: [{ change: { action: 'letGo' } }, { change: { action: 'delete' } }],
    },
    'deleteItems',
  ],
  [{ kind: 'itemList' }, null],
])('maps the card %j to the permission %s', (card, expectedPermission) => {
  expect(getRequiredPermission(card)).toBe(expectedPermission);
});

it('accepts a retrospective of a single day', () => {
  expect(getRetrospectivePeriodError({ from: '2027-01-08', to: '2027-01-08' })).toBeNull();
});

it('names the limit when a retrospective period is too long', () => {
  expect(getRetrospectivePeriodError({ from: '2026-01-01', to: '2027-01-02' })).toContain('366');
});
