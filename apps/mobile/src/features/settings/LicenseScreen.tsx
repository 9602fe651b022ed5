import type { ReactElement } from 'react';

import credits from '../../../assets/generated/credits.json';
import { ContentCard } from '../../components/OutlinedCard';
import { ScrollBody, StackScreen } from '../../components/Screen';
import { ThemedText } from '../../components/ThemedText';
import type { RootScreenProps } from '../../components/useRootNavigation';

/** Licence files are wrapped for a terminal; on a phone, only their paragraph breaks are kept. */
function unwrapLines(text: string): string[] {
  return text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

export function LicenseScreen({ route }: RootScreenProps<'License'>): ReactElement {
  const credit = credits[route.params.creditIndex];
  if (!credit) throw new RangeError(`creditIndex ${route.params.creditIndex} is out of range`);
  return (
    <StackScreen title={credit.name}>
      <ScrollBody>
        <ContentCard>
          <ThemedText variant="heading">{credit.license}</ThemedText>
          <ThemedText variant="detail">{credit.notice}</ThemedText>
        </ContentCard>
        {unwrapLines(credit.licenseText).map((paragraph, index) => (
          <ThemedText key={index} variant="caption" color="foregroundMuted">
            {paragraph}
          </ThemedText>
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
