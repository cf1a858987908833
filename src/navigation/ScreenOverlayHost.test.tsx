import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestServices } from '../../dev/testing/createTestContext';
import { Button } from '../components/Button';
import { Dialog } from '../components/overlays/Dialog';
import { useShowOverlay } from '../components/overlays/OverlayHost';
import { ServicesContext } from '../hooks/useServices';
import { durationsMs } from '../styles/tokens';
import { ScreenOverlayHost } from './ScreenOverlayHost';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function OpenerScreen() {
  const showOverlay = useShowOverlay();
  function openDialog() {
    showOverlay(close => (
      <Dialog
        title="Delete this entry?"
        actions={<Button label="Delete" onPress={close} />}
      />
    ));
  }
  return <Button label="Open" onPress={openDialog} />;
}

function finishAnimation() {
  return act(() => jest.advanceTimersByTimeAsync(durationsMs.medium));
}

async function pressAndWait(label) {
  await fireEvent.press(screen.getByLabelText(label));
  await finishAnimation();
}

/** The test renderer does not run the responder system's capture phase. */
function isTouchCaptured(element) {
  return (
    element !== null &&
    (element.props.onStartShouldSetResponderCapture?.() === true ||
      isTouchCaptured(element.parent))
  );
}

beforeEach(async () => {
  const services = await createTestServices();
  jest.useFakeTimers();
  await render(
    <ServicesContext value={services}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator
          screenLayout={({ children }) => (
            <ScreenOverlayHost>{children}</ScreenOverlayHost>
          )}
        >
          <Stack.Screen name="Opener" component={OpenerScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
});

afterEach(() => jest.useRealTimers());

test('a dialog ignores a tap while it opens', async () => {
  await fireEvent.press(screen.getByLabelText('Open'));

  await pressAndWait('Delete');

  expect(screen.getByText('Delete this entry?')).toBeOnTheScreen();
});

test('a dialog accepts a tap once it is open', async () => {
  await pressAndWait('Open');

  await pressAndWait('Delete');

  expect(screen.queryByText('Delete this entry?')).toBeNull();
});

test('a late touch on the opener is captured before it reaches the opener', async () => {
  const opener = screen.getByLabelText('Open');
  expect(isTouchCaptured(opener)).toBe(false);

  await fireEvent.press(opener);

  expect(isTouchCaptured(opener)).toBe(true);
});

test('a dialog announces its title', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressAndWait('Open');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Delete this entry?',
  );
});

test('swipe-back is off under a dialog', async () => {
  await pressAndWait('Open');

  expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
});

test('swipe-back is on again after the dialog closes', async () => {
  await pressAndWait('Open');

  await pressAndWait('Delete');

  expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(true);
});
