import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  Converter: undefined;
  Recents: undefined;
  Settings: undefined;
  Units: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
