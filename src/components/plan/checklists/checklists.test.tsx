import { buildChecklist } from '@dev/sample-data/builders';
import { readStoredEvent } from '@test/support/app';
import { fillFields, getControl, pressControls, renderEventScreen } from '@test/support/render-app';
import { fireEvent, screen } from 'expo-router/testing-library';

const records = buildChecklist('Packing', ['Tape', 'Banner']);

function renderChecklist() {
  return renderEventScreen(`checklists/${records.checklists[0].id}`, records);
}

function readItemTexts(services) {
  return readStoredEvent(services).checklistItems.map(({ text }) => text);
}

it('adds pasted lines as separate items', async () => {
  const services = await renderChecklist();

  await fillFields({ 'Add an item': '- Pens\r\n\r\n2. Cash box' });

  expect(readItemTexts(services)).toEqual(['Tape', 'Banner', 'Pens', 'Cash box']);
});

it('updates the progress when an item is ticked', async () => {
  await renderChecklist();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Tape' }));

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

it('reorders by accessibility action', async () => {
  const services = await renderChecklist();

  fireEvent(getControl('Reorder Banner'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(readStoredEvent(services).checklistItems).toMatchObject([
    { text: 'Banner', order: 0 },
    { text: 'Tape', order: 1 },
  ]);
});

it('edits an item', async () => {
  const services = await renderChecklist();

  await pressControls('Edit Tape');
  await fillFields({ Name: 'Gaffer tape' });
  await pressControls('Save');

  expect(readItemTexts(services)).toEqual(['Gaffer tape', 'Banner']);
});

it('deletes a checklist with its items', async () => {
  const services = await renderChecklist();

  await pressControls('More actions', 'Delete checklist', 'Delete');

  expect(readStoredEvent(services)).toMatchObject({ checklists: [], checklistItems: [] });
});

it("adds the starter list of the event's role when chosen", async () => {
  const services = await renderEventScreen('checklists', { event: { role: 'performer' } });

  await pressControls('Use a starter list');

  expect(readItemTexts(services)).toContain('Set list');
});
