import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { OverlayHost } from '../components/ui/OverlayHost';
import { ActiveProfileContext } from '../hooks/useActiveProfile';
import { useNavigationTheme } from '../theme';
import type { Flow } from './flow';

/** The key makes a flow's screens, sheets and dialogs unmount together, before its profile is gone. */
export function FlowContainer({ flow, children }: { flow: Flow; children: ReactNode }): ReactElement {
  const theme = useNavigationTheme();

  return (
    <ActiveProfileContext key={flow.activeProfile?.member.id ?? flow.name} value={flow.activeProfile ?? null}>
      <OverlayHost>
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
          {children}
        </NavigationContainer>
      </OverlayHost>
    </ActiveProfileContext>
  );
}
