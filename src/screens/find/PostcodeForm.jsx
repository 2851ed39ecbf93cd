import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { isConnectionError, isRefusal } from '../../api/errors';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { cardShadow, fonts, sizes, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLookupRequest } from '../../hooks/useLookup';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { NoSeatNotice } from './NoSeatNotice';
import { parsePostcodeInput } from './parsePostcodeInput';
import { useOpenLookupResult } from './useOpenLookupResult';

const INVALID_MESSAGE = 'That isn’t a UK postcode. Try one like SW1A 1AA.';
const PARTIAL_MESSAGE = 'Enter the whole postcode, like SW1A 1AA.';

function describeRefusal({ code }) {
  if (code === 'invalid_postcode') return INVALID_MESSAGE;
  if (code === 'year_not_found') return 'There are no figures for that year. Choose another.';
  return 'That search wasn’t accepted. Check the postcode, or try again in a minute.';
}

function LookupFailure({ error, onRetry }) {
  if (isRefusal(error)) return <Notice variant="error" title={describeRefusal(error)} />;
  const wording = isConnectionError(error)
    ? { icon: 'cloud-offline-outline', title: 'Needs a connection' }
    : { title: 'Something went wrong', message: 'The problem is on our side.' };
  return (
    <Notice variant="error" {...wording}>
      <Button variant="text" label="Retry" onPress={onRetry} />
    </Notice>
  );
}

export function PostcodeForm({ onSearchByName }) {
  const styles = useStyles();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const request = useLookupRequest();
  const openLookupResult = useOpenLookupResult();
  const [text, setText] = useState('');
  const { status, postcode } = parsePostcodeInput(text);
  const canSearch = status === 'valid' && isOnline;

  function changeText(nextText) {
    setText(nextText);
    request.reset();
  }

  function openResult(lookup) {
    if (!navigation.isFocused()) return;
    const memberCount = new Set(lookup.items.map((item) => item.memberId)).size;
    if (memberCount === 1) openLookupResult(lookup, lookup.items.at(-1));
    if (memberCount > 1) navigation.navigate('Matches', { postcode: lookup.postcode });
  }

  function submit() {
    if (!canSearch || request.isPending) return;
    Keyboard.dismiss();
    request.mutate(postcode, { onSuccess: openResult });
  }

  function renderMessage() {
    if (!isOnline) {
      const message = 'Search needs the internet. MPs you have already opened are still here.';
      return <Notice icon="cloud-offline-outline" title="Needs a connection" message={message} />;
    }
    if (status === 'invalid') return <Notice variant="error" title={INVALID_MESSAGE} />;
    if (status === 'partial') {
      return (
        <Text variant="label" tone="onBrand" style={styles.hint}>
          {PARTIAL_MESSAGE}
        </Text>
      );
    }
    if (request.error) return <LookupFailure error={request.error} onRetry={submit} />;
    if (request.data?.items.length === 0) {
      return <NoSeatNotice lookup={request.data} onSearchByName={onSearchByName} />;
    }
    return null;
  }

  return (
    <View style={styles.form}>
      <View style={[styles.field, status === 'invalid' && styles.invalidField]}>
        <Icon name="location-outline" tone="secondary" />
        <TextInput
          aria-label="Postcode"
          placeholder="Your postcode"
          placeholderTextColor={colours.secondary}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submit}
          autoCapitalize="characters"
          autoComplete="postal-code"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={1.4}
          style={styles.input}
        />
        <Button
          label="Search"
          isDisabled={!canSearch}
          isBusy={request.isPending}
          onPress={submit}
        />
      </View>
      {renderMessage()}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  form: { gap: spacing.sm, marginTop: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingLeft: 14,
    borderRadius: 32,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.card,
    boxShadow: cardShadow,
  },
  invalidField: { borderColor: colours.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.medium,
    fontSize: 17,
    color: colours.text,
  },
  hint: { paddingHorizontal: spacing.lg },
}));
