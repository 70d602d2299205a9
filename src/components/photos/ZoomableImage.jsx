import {useRef, useState} from 'react';
import {Image, ScrollView, StyleSheet, View} from 'react-native';

const ZOOM_SCALE = 2.5;

/** Fits the image to its parent, or with `isZoomed` enlarges it for panning. */
export function ZoomableImage({uri, label, isZoomed}) {
  const [frame, setFrame] = useState({width: 0, height: 0});
  const verticalScrollRef = useRef(null);
  const horizontalScrollRef = useRef(null);
  const scale = isZoomed ? ZOOM_SCALE : 1;
  const size = {width: frame.width * scale, height: frame.height * scale};

  function scrollToCenter() {
    const x = (size.width - frame.width) / 2;
    const y = (size.height - frame.height) / 2;
    horizontalScrollRef.current?.scrollTo({x, animated: false});
    verticalScrollRef.current?.scrollTo({y, animated: false});
  }

  // Android's ScrollView pans along one axis only, so two are nested.
  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}>
      <ScrollView ref={verticalScrollRef}>
        <ScrollView
          ref={horizontalScrollRef}
          horizontal
          onContentSizeChange={scrollToCenter}>
          <Image
            source={{uri}}
            resizeMode="contain"
            accessibilityLabel={label}
            style={size}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
});
