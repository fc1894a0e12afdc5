import type { StaticScreenProps } from '@react-navigation/native';

export const RoutineScreen: (props: StaticScreenProps<{ itemId: string }>) => null = () => null;
