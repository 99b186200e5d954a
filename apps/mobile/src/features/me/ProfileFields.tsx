import { useLingui } from '@lingui/react/macro';
import { LEVELS, LIMITS } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { CardList, FieldError, FormTextField, LabeledGroup, RadioRow } from '../../ui';
import { RegionFields } from '../geography/RegionFields';
import { LEVEL_DESCRIPTIONS, LEVEL_NAMES } from '../players/levels';
import type { ProfileFormValues } from './useSaveProfileMutation';

/** The fields that onboarding and the profile settings share. */
export function ProfileFields({ control }: { control: Control<ProfileFormValues> }): ReactNode {
  const { t } = useLingui();
  const level = useController({ control, name: 'level' });
  const countryCode = useController({ control, name: 'countryCode' });
  const regionCode = useController({ control, name: 'regionCode' });
  const { displayNameMinLength: minLength, displayNameMaxLength: maxLength } = LIMITS;

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t`Your name`}
        placeholder={t`As other players will see it`}
        invalidMessage={t`Use ${minLength} to ${maxLength} characters.`}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <LabeledGroup label={t`Your level`}>
        <CardList>
          {LEVELS.map((option) => (
            <RadioRow
              key={option}
              title={t(LEVEL_NAMES[option])}
              subtitle={t(LEVEL_DESCRIPTIONS[option])}
              isSelected={level.field.value === option}
              onSelect={() => level.field.onChange(option)}
            />
          ))}
        </CardList>
      </LabeledGroup>
      <LabeledGroup label={t`Where you play`}>
        <FieldError message={regionCode.fieldState.invalid ? t`Choose your country and region.` : undefined} />
        <RegionFields
          value={{ countryCode: countryCode.field.value, regionCode: regionCode.field.value }}
          onChange={(value) => {
            countryCode.field.onChange(value.countryCode);
            regionCode.field.onChange(value.regionCode);
          }}
        />
      </LabeledGroup>
    </>
  );
}
