import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import type { Services } from '@/types/services';
import type { MapViewProps } from '@/types/services/places';

const REGION_SPAN_DEGREES = 0.008;

function PinMap({ coordinates, colorScheme }: MapViewProps): ReactNode {
  const coordinate = { latitude: coordinates.lat, longitude: coordinates.lng };
  return (
    <NativeMapView
      liteMode
      pointerEvents="none"
      toolbarEnabled={false}
      userInterfaceStyle={colorScheme}
      region={{
        ...coordinate,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={coordinate} />
    </NativeMapView>
  );
}

/** On Android, mounting a map without a Google Maps key crashes the app. */
export function findMapView(): Services['MapView'] {
  const hasMapsKey = Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return Platform.OS === 'android' && !hasMapsKey ? undefined : PinMap;
}
