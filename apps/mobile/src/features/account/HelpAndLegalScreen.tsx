import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ComponentProps, ReactNode } from 'react';
import { useAdapters } from '../../runtime/contexts';
import { CardList, Icon, LabeledGroup, ListRow, ScreenHeader, ScrollScreen } from '../../ui';
import { useOpenPage } from './useOpenPage';

const CREDITS = [
  {
    subject: msg`Venue data`,
    attribution: '© OpenStreetMap contributors · ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { subject: msg`City data`, attribution: 'GeoNames · CC BY 4.0', url: 'https://www.geonames.org' },
  {
    subject: msg`Country and region names`,
    attribution: 'Unicode CLDR · Unicode License',
    url: 'https://cldr.unicode.org',
  },
  { subject: msg`Typefaces`, attribution: 'Inter, Barlow Condensed · SIL OFL 1.1', url: 'https://openfontlicense.org' },
  { subject: msg`Icons`, attribution: 'Lucide · ISC', url: 'https://lucide.dev/license' },
];

function LinkRow(props: ComponentProps<typeof ListRow>): ReactNode {
  return (
    <ListRow {...props} hasChevron={false} trailing={<Icon source={ExternalLink} color="textMuted" size={18} />} />
  );
}

export function HelpAndLegalScreen(): ReactNode {
  const { t } = useLingui();
  const { externalLinks } = useAdapters();
  const openPage = useOpenPage();

  return (
    <ScrollScreen header={<ScreenHeader title={t`Help and legal`} />}>
      <CardList>
        <LinkRow
          icon={Mail}
          title={t`Contact us`}
          subtitle={t`Questions, problems and ideas`}
          onPress={() => openPage('/contact')}
        />
        <LinkRow icon={FileText} title={t`Terms`} onPress={() => openPage('/terms')} />
        <LinkRow icon={ShieldCheck} title={t`Privacy`} onPress={() => openPage('/privacy')} />
      </CardList>
      <LabeledGroup label={t`Credits`}>
        <CardList>
          {CREDITS.map(({ subject, attribution, url }) => (
            <LinkRow key={url} title={t(subject)} subtitle={attribution} onPress={() => externalLinks.openUrl(url)} />
          ))}
        </CardList>
      </LabeledGroup>
    </ScrollScreen>
  );
}
