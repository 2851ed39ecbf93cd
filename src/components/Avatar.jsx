import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getReadableTextColour } from '../../common/colours';
import { useAbsoluteUrl } from '../hooks/useApiQuery';
import { Text } from './Text';

/** The member's portrait. Initials on the party colour show until it loads, or if it cannot. */
export function Avatar({ member: { initials, partyColour, portraitUrl }, size = 44 }) {
  const uri = useAbsoluteUrl(portraitUrl);
  // Holds the URI, not a flag, because FlashList reuses this component for other members.
  const [loadedUri, setLoadedUri] = useState(null);
  const isPortraitVisible = uri !== null && loadedUri === uri;
  const circle = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View
      aria-hidden
      testID="avatar"
      style={[styles.avatar, circle, !isPortraitVisible && { backgroundColor: partyColour }]}
    >
      {!isPortraitVisible && (
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{
            color: getReadableTextColour(partyColour),
            fontSize: size * 0.36,
            lineHeight: size * 0.5,
          }}
        >
          {initials}
        </Text>
      )}
      {uri && (
        <Image
          testID="portrait"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          onLoad={() => setLoadedUri(uri)}
          style={[StyleSheet.absoluteFill, !isPortraitVisible && styles.hidden]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  hidden: { opacity: 0 },
});
