import type { StaticScreenProps } from '@react-navigation/native';

export const DayClosingScreen: (
  props: StaticScreenProps<{ date?: string } | undefined>,
) => null = () => null;
