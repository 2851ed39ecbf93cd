import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useExportFile, useExportPreview } from '../../hooks/useExports';
import { Icon } from '../Icon';
import { GraphicFrame } from './GraphicFrame';
import { GraphicView } from './GraphicView';

const MAX_ICON_SIZE = 72;

function FileIcon({ name, width }) {
  return <Icon name={name} size={Math.min(width * 0.4, MAX_ICON_SIZE)} tone="secondary" />;
}

function PngPreview({ storedExport, width }) {
  const { data: uri, isError } = useExportFile(storedExport);
  return (
    <GraphicFrame width={width} label={storedExport.altText}>
      {uri && (
        <Image
          aria-hidden
          source={uri}
          recyclingKey={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isError && <FileIcon name="image-outline" width={width} />}
    </GraphicFrame>
  );
}

function PdfPreview({ storedExport, width }) {
  const { data: graphic, isPending } = useExportPreview(storedExport);
  if (graphic) return <GraphicView graphic={graphic} width={width} />;
  return (
    <GraphicFrame width={width} label={storedExport.altText}>
      {!isPending && <FileIcon name="document-text-outline" width={width} />}
    </GraphicFrame>
  );
}

export function ExportPreview({ storedExport, width }) {
  const Preview = storedExport.format === 'png' ? PngPreview : PdfPreview;
  return <Preview storedExport={storedExport} width={width} />;
}
