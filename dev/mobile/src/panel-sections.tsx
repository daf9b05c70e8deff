import { DEMO_ROLES, getDemoEmail, type DemoRole } from '@superapp/dev-server/demo/demo-accounts.ts';
import { SIMULATOR_SWITCH_NAMES, type DevClient, type SimulatorSwitches } from '@superapp/dev-server/dev-client.ts';
import { COUNTRY_CODES, type CountryCode } from '@superapp/domain/countries.ts';
import { sessionAtom } from '@superapp/mobile/state/session.ts';
import { Button } from '@superapp/mobile/ui/button.tsx';
import { Chip, ChipGroup } from '@superapp/mobile/ui/chips.tsx';
import { Row, Stack } from '@superapp/mobile/ui/layout.tsx';
import { Text } from '@superapp/mobile/ui/text.tsx';
import { useAtom } from 'jotai';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { GPS_MODES, gpsModeAtom, hasStreetMapAtom } from './dev-state.ts';
import { useDevTexts } from './texts.ts';

const TEST_CARDS = [
  { number: '4242 4242 4242 4242', outcome: 'approved' },
  { number: '4000 0000 0000 0002', outcome: 'refused' },
  { number: '4000 0000 0000 0119', outcome: 'pending' },
] as const;

type RequestStatus = 'idle' | 'pending' | 'failed';

function useRequestStatus(): [RequestStatus, (request: Promise<void>) => void] {
  const [status, setStatus] = useState<RequestStatus>('idle');
  function runRequest(request: Promise<void>): void {
    setStatus('pending');
    request.then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }
  return [status, runRequest];
}

interface SectionProps {
  title: string;
  hint?: string;
  hasError?: boolean;
  children: ReactNode;
}

function Section({ title, hint, hasError, children }: SectionProps): ReactNode {
  const translate = useDevTexts();
  return (
    <Stack gap={4} style={{ flexBasis: 280, flexGrow: 1, flexShrink: 1 }}>
      <Text variant="label">{title}</Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
      {children}
      {hasError && (
        <Text role="alert" variant="caption" color="danger">
          {translate('requestFailed')}
        </Text>
      )}
    </Stack>
  );
}

export function AccountsSection({ client, onSignedIn }: { client: DevClient; onSignedIn: () => void }): ReactNode {
  const translate = useDevTexts();
  const [session, setSession] = useAtom(sessionAtom);
  const [country, setCountry] = useState<CountryCode>(session?.user.country ?? 'HN');
  const [status, runRequest] = useRequestStatus();
  async function signIn(role: DemoRole): Promise<void> {
    const credentials = await client.signIn(getDemoEmail(role, country));
    // The current URL can name a record that the new account cannot read.
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
    setSession({ ...credentials, isCustomerMode: false });
    onSignedIn();
  }
  return (
    <Section title={translate('accounts')} hint={translate('accountsHint')} hasError={status === 'failed'}>
      <ChipGroup
        label={translate('country')}
        choices={COUNTRY_CODES.map((code) => ({ value: code, label: code }))}
        value={country}
        onChange={setCountry}
      />
      <Row wrap gap={8}>
        {DEMO_ROLES.map((role) => (
          <Button
            key={role}
            label={translate(`role.${role}`)}
            variant="tinted"
            size="small"
            isDisabled={status === 'pending'}
            onPress={() => runRequest(signIn(role))}
          />
        ))}
      </Row>
    </Section>
  );
}

export function CardsSection(): ReactNode {
  const translate = useDevTexts();
  return (
    <Section title={translate('cards')} hint={translate('cardsHint')}>
      {TEST_CARDS.map(({ number, outcome }) => (
        <Row key={number} gap={12} align="flex-start">
          <Text variant="captionStrong" isNumeric selectable>
            {number}
          </Text>
          <Text variant="caption" flex={1}>
            {translate(`card.${outcome}`)}
          </Text>
        </Row>
      ))}
    </Section>
  );
}

export function SimulatorSection({ client }: { client: DevClient }): ReactNode {
  const translate = useDevTexts();
  const [switches, setSwitches] = useState<SimulatorSwitches | null>(null);
  const [status, runRequest] = useRequestStatus();
  const updateSwitches = (changes: Partial<SimulatorSwitches>): void =>
    runRequest(client.updateSimulator(changes).then(setSwitches));
  const loadSwitches = useEffectEvent(() => updateSwitches({}));
  useEffect(() => loadSwitches(), []);
  return (
    <Section title={translate('simulator')} hint={translate('simulatorHint')} hasError={status === 'failed'}>
      <Row wrap style={{ columnGap: 8 }}>
        {switches &&
          SIMULATOR_SWITCH_NAMES.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={translate(name)}
              isSelected={switches[name]}
              onPress={() => updateSwitches({ [name]: !switches[name] })}
            />
          ))}
      </Row>
    </Section>
  );
}

export function GpsSection(): ReactNode {
  const translate = useDevTexts();
  const [gpsMode, setGpsMode] = useAtom(gpsModeAtom);
  const [hasStreetMap, setHasStreetMap] = useAtom(hasStreetMapAtom);
  return (
    <Section title={translate('gps')}>
      <ChipGroup
        label={translate('gps')}
        choices={GPS_MODES.map((mode) => ({ value: mode, label: translate(`gps.${mode}`) }))}
        value={gpsMode}
        onChange={setGpsMode}
      />
      {Platform.OS === 'web' && (
        <Row>
          <Chip
            role="checkbox"
            label={translate('streetMap')}
            isSelected={hasStreetMap}
            onPress={() => setHasStreetMap(!hasStreetMap)}
          />
        </Row>
      )}
    </Section>
  );
}
