import { useLingui } from '@lingui/react/macro';
import { SPECIALISATIONS } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { Badge, Row, useColors } from '../../ui';
import { IntroductionCard } from '../discover/IntroductionCard';
import { SPECIALISATION_NAMES } from './specialisations';

export function CoachListingIntroduction(): ReactNode {
  const { t } = useLingui();
  const badgeStyle = { borderWidth: 1, borderColor: useColors().heroOverlay };
  return (
    <IntroductionCard
      title={t`Let players find you as a coach`}
      message={t`With Pro, you are listed in Discover with your specialisations and your rate. Coaching requests arrive in your chats.`}
    >
      <Row gap={8} justify="center" style={{ flexWrap: 'wrap' }}>
        {SPECIALISATIONS.map((specialisation) => (
          <Badge
            key={specialisation}
            tone="primary"
            label={t(SPECIALISATION_NAMES[specialisation])}
            style={badgeStyle}
          />
        ))}
      </Row>
    </IntroductionCard>
  );
}
