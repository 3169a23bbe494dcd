import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { RootStackParams } from '@/navigation/routes';

export function useAppLinks(_navigationRef: NavigationContainerRefWithCurrent<RootStackParams>): void {}
