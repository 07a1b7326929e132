import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { createPinMap } from './pinMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class MapViewMock extends Component<{ children?: React.ReactNode }> {
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MapViewMock, Circle: () => null, Marker: () => null };
});

const COORDINATE_EVENT = { nativeEvent: { coordinate: { latitude: 13, longitude: 78 } } };

function setMapKey(hasAndroidMapKey: boolean) {
  Object.assign(Constants.expoConfig?.extra ?? {}, { hasAndroidMapKey });
}

function renderMap() {
  setMapKey(true);
  const PinMap = createPinMap();
  if (!PinMap) throw new Error('createPinMap returned null although hasAndroidMapKey is true');
  const onMovePin = jest.fn();
  render(
    <PinMap
      pin={{ lat: 12.97, lng: 77.59 }}
      radiusM={150}
      color="#2164B6"
      isDark={false}
      onMovePin={onMovePin}
    />,
  );
  return onMovePin;
}

test('without an API key only iOS has a map', () => {
  setMapKey(false);

  expect(createPinMap() !== null).toBe(Platform.OS === 'ios');
});

test('draws the radius around the pin', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: 12.97, longitude: 77.59 },
    radius: 150,
  });
});

test('dragging the marker moves the pin', () => {
  const onMovePin = renderMap();
  fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', COORDINATE_EVENT);

  expect(onMovePin).toHaveBeenCalledWith({ lat: 13, lng: 78 });
});

test('tapping the map moves the pin', () => {
  const onMovePin = renderMap();
  fireEvent.press(screen.UNSAFE_getByType(MapView), COORDINATE_EVENT);

  expect(onMovePin).toHaveBeenCalledWith({ lat: 13, lng: 78 });
});
