import { useLingui } from '@lingui/react/macro';
import { LANGUAGES, type Language } from '@table-tennis/contract';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { CardList, ListRow, RadioRow, Sheet } from '../../ui';

/** Each name is in its own language, so that it can be found whatever the current language is. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  es: 'Español',
};

type LanguageRowProps = { language: Language; onChange: (language: Language) => void };

export function LanguageRow({ language, onChange }: LanguageRowProps): ReactNode {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(option: Language): void {
    setIsSheetOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t`Language`}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t`Language`} onClose={() => setIsSheetOpen(false)}>
          <CardList>
            {LANGUAGES.map((option) => (
              <RadioRow
                key={option}
                title={LANGUAGE_NAMES[option]}
                isSelected={option === language}
                onSelect={() => selectLanguage(option)}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
