import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { storeChildren } from '../../dev/scenarios/loadScenario';
import { createChild } from '../support/children';
import { createTestServices } from '../support/testServices';
import { advanceTime } from './support/rendererDriver';

test('a child buys a hat with the phone renderer', async () => {
  const services = createTestServices();
  const child = createChild();
  child.masterSkill('place-value');
  await storeChildren(services.storage, [child]);
  render(<App services={services} />);
  await advanceTime(100);

  for (const label of ['Pet Home', 'Party Hat, 8 coins', 'Buy']) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime(500);
    await advanceTime(500);
  }

  expect(screen.getByLabelText('Party Hat, owned, take off')).toBeOnTheScreen();
  expect(screen.getByLabelText('12 coins')).toBeOnTheScreen();
});
