import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';

import type { PinMap, PinMapProps } from '../pinMap';

const INDIA_REGION: Region = { latitude: 22, longitude: 80, latitudeDelta: 28, longitudeDelta: 28 };
const METRES_PER_DEGREE = 111_320;
/** The visible span as a multiple of the radius, which leaves a margin around the circle. */
const SPAN_IN_RADII = 3.5;

function getRegion(latitude: number | undefined, longitude: number | undefined, radiusM: number): Region {
  if (latitude === undefined || longitude === undefined) return INDIA_REGION;
  const delta = (radiusM * SPAN_IN_RADII) / METRES_PER_DEGREE;
  return { latitude, longitude, latitudeDelta: delta, longitudeDelta: delta };
}

function NativePinMap({ pin, radiusM, color, isDark, onMovePin }: PinMapProps) {
  const mapRef = useRef<MapView>(null);
  const { lat, lng } = pin ?? {};
  const centre = pin && { latitude: pin.lat, longitude: pin.lng };

  useEffect(() => {
    mapRef.current?.animateToRegion(getRegion(lat, lng, radiusM));
  }, [lat, lng, radiusM]);

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    onMovePin({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={getRegion(lat, lng, radiusM)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
      onPoiClick={movePin}
    >
      {centre && (
        <Circle
          center={centre}
          radius={radiusM}
          strokeWidth={2}
          strokeColor={color}
          fillColor={`${color}26`}
        />
      )}
      {centre && (
        <Marker draggable stopPropagation coordinate={centre} pinColor={color} onDragEnd={movePin} />
      )}
    </MapView>
  );
}

/** Returns null on Android without a Google Maps API key, where rendering a map crashes the app. */
export function createPinMap(): PinMap | null {
  const isAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
  return isAvailable ? NativePinMap : null;
}
