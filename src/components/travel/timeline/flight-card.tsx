import NavigationIcon from 'lucide-react-native/icons/navigation';
import PlaneLandingIcon from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoffIcon from 'lucide-react-native/icons/plane-takeoff';
import PlusIcon from 'lucide-react-native/icons/plus';
import TimerIcon from 'lucide-react-native/icons/timer';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { openEventScreen } from '@/components/shared/routing';
import { useLinks } from '@/components/shared/use-links';
import {
  ActionSheet,
  Banner,
  Button,
  Card,
  Divider,
  LinkButton,
  useDisclosure,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';
import { formatDuration } from '@/lib/time/format';
import { getDatePart } from '@/lib/time/local-time';
import { findAirport, getAirportDestination } from '@/lib/travel/airports';
import { assessLayover } from '@/lib/travel/layover';
import type { TravelSegment } from '@/types/travel';

import { ConfirmationCode } from './confirmation-code';
import { FlightLeg } from './flight-leg';

function listDistinct(values: (string | undefined)[]): string[] {
  return [...new Set(values)].filter((value) => value !== undefined);
}

function LayoverBanner({
  arrival,
  departure,
}: {
  arrival: TravelSegment | undefined;
  departure: TravelSegment;
}): ReactNode {
  if (!arrival) return null;
  const { minuteCount, warnings } = assessLayover(arrival, departure);
  const hasDuration = minuteCount !== undefined && minuteCount >= 0;
  const labels =
    warnings.length > 0
      ? warnings.map((warning) => t(`travel.layover.${warning}`))
      : [t('travel.layover.normal')];
  return (
    <Banner
      icon={TimerIcon}
      tone={warnings.length > 0 ? 'warning' : 'neutral'}
      title={joinDetails([...labels, hasDuration && formatDuration(minuteCount)])}
    />
  );
}

function AirportDirections({ legs }: { legs: TravelSegment[] }): ReactNode {
  const menu = useDisclosure();
  const { openDirections } = useLinks();
  const actions = listDistinct(
    legs.flatMap(({ originIata, destIata }) => [originIata, destIata])
  ).map((iataCode, index) => ({
    icon: index === 0 ? PlaneTakeoffIcon : PlaneLandingIcon,
    label: iataCode,
    description: findAirport(iataCode)?.name,
    onPress: () => openDirections(getAirportDestination(iataCode)),
  }));
  return (
    <>
      <Button
        icon={NavigationIcon}
        variant="secondary"
        size="compact"
        label={t('links.directions')}
        isDisabled={actions.length === 0}
        onPress={menu.onOpen}
      />
      <ActionSheet {...menu} title={t('travel.directionsTo')} actions={actions} />
    </>
  );
}

export function FlightCard({ legs }: { legs: TravelSegment[] }): ReactNode {
  const [firstLeg, lastLeg] = [legs[0], legs.at(-1)];
  if (!firstLeg || !lastLeg) return null;
  return (
    <Card>
      {legs.map((leg, index) => (
        <Fragment key={leg.id}>
          <LayoverBanner arrival={legs[index - 1]} departure={leg} />
          <FlightLeg
            leg={leg}
            showsDate={getDatePart(leg.startAt) !== getDatePart(firstLeg.startAt)}
          />
        </Fragment>
      ))}
      <LinkButton
        icon={PlusIcon}
        label={t('travel.addConnection')}
        className="self-start"
        onPress={() => openEventScreen(lastLeg.eventId, `segments/${lastLeg.id}/connection`)}
      />
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          {listDistinct(legs.map(({ confirmation }) => confirmation)).map((code) => (
            <ConfirmationCode key={code} code={code} />
          ))}
        </View>
        <AirportDirections legs={legs} />
      </View>
    </Card>
  );
}
