import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { THEMES } from '../../../common/graphic/themes';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useFileUri } from '../../hooks/useFileUri';
import { createThemedStyles } from '../../hooks/useTheme';
import { useServices } from '../../services/ServicesContext';
import { createDraftFilePath, useDraftStore } from '../../stores/draftStore';
import { LOGO_MESSAGES } from './failureMessages';

/** Picks a logo and keeps the app's own copy, since the picker's file is temporary. */
function useLogoImport(onImported) {
  const { pickLogo, fileStorage } = useServices();
  return useMutation({
    async mutationFn() {
      const pickedLogo = await pickLogo();
      if (!pickedLogo) return null;
      const { base64, width, height } = pickedLogo;
      const path = createDraftFilePath('png');
      await fileStorage.writeFile(path, base64, { encoding: 'base64' });
      return { path, width, height };
    },
    onSuccess: (logo) => logo && onImported(logo),
  });
}

function LogoSwatch({ logo, theme }) {
  const styles = useStyles();
  const uri = useFileUri(logo.path);
  return (
    <View aria-hidden style={[styles.swatch, { backgroundColor: THEMES[theme].background }]}>
      <Image source={uri} contentFit="contain" style={styles.fill} />
    </View>
  );
}

export function LogoOptions({ logo, theme, onChange }) {
  const styles = useStyles();
  const lastLogo = useDraftStore(({ drafts }) => drafts.find((draft) => draft.logo)?.logo);
  const logoImport = useLogoImport((newLogo) => onChange({ logo: newLogo }));
  const pickerProps = { isBusy: logoImport.isPending, onPress: () => logoImport.mutate() };

  return (
    <>
      <SectionTitle title="Your logo" />
      {logoImport.isError && (
        <Notice
          variant="error"
          title="Logo not added"
          message={LOGO_MESSAGES[logoImport.error.code] ?? LOGO_MESSAGES.logo_not_stored}
        />
      )}
      {logo ? (
        <View style={styles.row}>
          <LogoSwatch logo={logo} theme={theme} />
          <Button variant="text" label="Change logo" {...pickerProps} />
          <Button variant="text" label="Remove logo" onPress={() => onChange({ logo: null })} />
        </View>
      ) : (
        <View style={styles.row}>
          <Button variant="secondary" icon="image-outline" label="Add logo" {...pickerProps} />
          {lastLogo && (
            <Button
              variant="text"
              label="Use last logo"
              onPress={() => onChange({ logo: lastLogo })}
            />
          )}
        </View>
      )}
      <Text variant="caption" tone="secondary">
        Optional. A PNG or JPEG of up to 5 MB, shown in the bottom corner.
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  swatch: {
    width: 60,
    height: 48,
    padding: 6,
    borderWidth: 1,
    borderColor: colours.track,
    borderRadius: radii.row,
  },
  fill: { flex: 1 },
}));
