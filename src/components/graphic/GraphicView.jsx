import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { FONTS, PAGE_HEIGHT, PAGE_WIDTH } from '../../../common/graphic/page';
import { WATERMARK_COLOUR } from '../../../common/graphic/themes';
import { Avatar } from '../Avatar';
import { GraphicFrame } from './GraphicFrame';

/** Memoised because a change of one option leaves most shapes as they were. */
const Shape = memo(function Shape({ type, x, y, fill, ...shape }) {
  if (type === 'rect') {
    return (
      <Rect x={x} y={y} width={shape.width} height={shape.height} rx={shape.radius} fill={fill} />
    );
  }
  return (
    <SvgText
      x={x}
      y={y}
      fill={fill}
      fontFamily={shape.font}
      fontSize={shape.size}
      textAnchor={shape.anchor}
    >
      {shape.text}
    </SvgText>
  );
});

function Watermark() {
  const [centreX, centreY] = [PAGE_WIDTH / 2, PAGE_HEIGHT / 2];
  return (
    <SvgText
      x={centreX}
      y={centreY + 100}
      transform={`rotate(-38 ${centreX} ${centreY})`}
      fill={WATERMARK_COLOUR}
      fillOpacity={0.17}
      fontFamily={FONTS.display}
      fontSize={290}
      textAnchor="middle"
    >
      Preview
    </SvgText>
  );
}

/**
 * Uses expo-image rather than SVG, because its disk cache holds the portrait for offline use.
 * The initials of `avatar` replace an image that fails to load.
 */
function GraphicImage({
  image: { name, x, y, width, height, radius },
  uri,
  avatar,
  scale,
  onLoad,
}) {
  const [failedUri, setFailedUri] = useState(null);
  const position = { position: 'absolute', left: x * scale, top: y * scale };
  if (avatar && failedUri === uri) {
    return (
      <View style={position}>
        <Avatar member={avatar} size={width * scale} />
      </View>
    );
  }
  return (
    <Image
      testID={`graphic-${name}`}
      source={uri}
      recyclingKey={uri}
      contentFit="fill"
      cachePolicy="memory-disk"
      onLoad={onLoad}
      onError={() => setFailedUri(uri)}
      style={{
        ...position,
        width: width * scale,
        height: height * scale,
        borderRadius: radius * scale,
      }}
    />
  );
}

/** Draws `graphic`, which is `{ primitives, imageUris, avatar, altText }`, at `width` points. */
export function GraphicView({ graphic, width, hasWatermark, onImageLoad, ref }) {
  const { primitives, imageUris, avatar, altText } = graphic;
  const scale = width / PAGE_WIDTH;
  const shapes = primitives.filter(({ type }) => type !== 'image');
  const images = primitives.filter(({ type }) => type === 'image');

  return (
    <GraphicFrame width={width} label={altText}>
      {/* Android removes a view without `collapsable={false}`, and then cannot capture it. */}
      <View ref={ref} aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}>
          {shapes.map((shape, index) => (
            <Shape key={index} {...shape} />
          ))}
          {hasWatermark && <Watermark />}
        </Svg>
        {images.map((image) => (
          <GraphicImage
            key={image.name}
            image={image}
            uri={imageUris[image.name]}
            avatar={image.name === 'portrait' ? avatar : null}
            scale={scale}
            onLoad={() => onImageLoad?.(image.name)}
          />
        ))}
      </View>
    </GraphicFrame>
  );
}
