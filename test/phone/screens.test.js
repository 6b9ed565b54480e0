import { fireEvent, screen } from '@testing-library/react-native';
import { ALL_ROUTES, buildPath, buildRouteTour } from '../support/routeTour';
import { renderApp } from './renderApp';

const { dataset, staff, stops } = buildRouteTour('example.com');
const mediaStore = { getUrl: async (key) => `file:///${key}` };

/** A phone throws on text outside a Text component, which the test renderer accepts. */
function listBareTexts(node, parentType) {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) =>
    listBareTexts(child, node.type),
  );
}

async function expectRendered(text) {
  // The drawer's hidden state is an animated prop, which only a native view updates.
  expect(await screen.findAllByText(text, { exact: false, includeHiddenElements: true })).not.toHaveLength(0);
  expect(listBareTexts(screen.toJSON())).toEqual([]);
}

async function openRoute(routeName) {
  const [params, loadedText] = stops[routeName];
  renderApp(dataset, staff.owner, buildPath(routeName, params), { mediaStore });
  await expectRendered(loadedText);
}

test('Sign in renders', async () => {
  renderApp(dataset, null);
  await expectRendered('Send code');
});

test.each(Object.keys(ALL_ROUTES))('%s renders its data', openRoute);

test.each([
  ['Timetable', 'Week', 'Phys C'],
  ['Timetable', 'Instructors', '3 batches'],
  ['Sheet', 'Results', 'Score distribution'],
  ['BatchDetail', 'Requests (3)', 'Decline'],
  ['BatchDetail', 'Content', 'class notes'],
  ['Exams', 'Exam sets', 'Weekly test 4'],
])('%s renders its %s view', async (routeName, tabName, expectedText) => {
  await openRoute(routeName);
  fireEvent.press(await screen.findByRole('tab', { name: tabName }));
  await expectRendered(expectedText);
});

test.each([
  ['Home', 'Open menu', 'Audit log'],
  ['Batches', 'Filters', 'Show results'],
  ['BatchForm', 'Add instructor', 'Nadia Rahman'],
  ['Sheet', 'Actions for Weekly test 3', 'Mark the rest absent'],
])('%s renders what "%s" opens', async (routeName, buttonName, expectedText) => {
  await openRoute(routeName);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await expectRendered(expectedText);
});
