import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getUnavailableReason } from '../../../common/graphic/content';
import { GraphicFrame } from '../../components/graphic/GraphicFrame';
import { GraphicView } from '../../components/graphic/GraphicView';
import { Icon } from '../../components/Icon';
import { useDraftGraphic } from '../../hooks/useDraftGraphic';
import { useFileUri } from '../../hooks/useFileUri';
import { useMemberProfile } from '../../hooks/useMemberProfile';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useServices } from '../../services/ServicesContext';
import { createDraftFilePath, useDraftStore } from '../../stores/draftStore';
import { THUMBNAIL_WIDTH } from './GraphicRow';

/** Lets the screen transition end and the images paint. */
const CAPTURE_DELAY_MS = 600;

function Placeholder() {
  return (
    <GraphicFrame width={THUMBNAIL_WIDTH}>
      <Icon name="images-outline" size={28} tone="secondary" />
    </GraphicFrame>
  );
}

function CapturingGraphic({ draft, profile, config }) {
  const { captureView, fileStorage } = useServices();
  const { graphic } = useDraftGraphic({ draft, profile, config });
  const viewRef = useRef(null);
  const [loadedImageNames, setLoadedImageNames] = useState([]);
  const isDrawn = graphic.primitives.every(
    ({ type, name }) => type !== 'image' || loadedImageNames.includes(name),
  );

  useEffect(() => {
    if (!isDrawn) return undefined;
    async function saveThumbnail() {
      const path = createDraftFilePath('jpg');
      await fileStorage.writeFile(path, await captureView(viewRef.current), { encoding: 'base64' });
      useDraftStore.getState().setThumbnail(draft, path);
    }
    // After a failure the row keeps showing the drawn graphic, so there is nothing to report.
    const timer = setTimeout(() => saveThumbnail().catch(() => {}), CAPTURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDrawn, draft, captureView, fileStorage]);

  return (
    <GraphicView
      ref={viewRef}
      graphic={graphic}
      width={THUMBNAIL_WIDTH}
      onImageLoad={(name) => setLoadedImageNames((names) => [...names, name])}
    />
  );
}

function DrawnThumbnail({ draft }) {
  const profile = useMemberProfile(draft.memberId, draft.yearId).data;
  const config = useRemoteConfig().data;
  if (!profile || !config || getUnavailableReason(profile)) return <Placeholder />;
  return <CapturingGraphic draft={draft} profile={profile} config={config} />;
}

/**
 * A changed draft is drawn once and captured. From then on the row shows the captured image, which
 * needs neither the member's figures nor a layout.
 */
export function DraftThumbnail({ draft }) {
  const uri = useFileUri(draft.thumbnailPath);
  const isFocused = useIsFocused();
  if (uri === null) {
    return isFocused ? <DrawnThumbnail key={draft.id} draft={draft} /> : <Placeholder />;
  }
  return (
    <GraphicFrame width={THUMBNAIL_WIDTH}>
      <Image
        testID="draft-thumbnail"
        source={uri}
        recyclingKey={uri}
        style={StyleSheet.absoluteFill}
      />
    </GraphicFrame>
  );
}
