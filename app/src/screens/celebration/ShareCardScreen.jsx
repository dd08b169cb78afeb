import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import {
  Button,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SwitchRow,
} from '../../components/index.js';
import { useRunRoute } from '../../stores/recording/useRunRoute.js';
import { ShareCard } from './components/ShareCard.jsx';
import { ShareCardPreview } from './components/ShareCardPreview.jsx';
import { IMAGE_WIDTH_PX, useShareCard } from './useShareCard.js';

const STYLE_OPTIONS = [
  { value: 'plain', label: 'Plain' },
  { value: 'shadow', label: 'With shadow' },
];

export function ShareCardScreen({ route }) {
  const { achievement } = route.params;
  const [cardStyle, setCardStyle] = useState('plain');
  const { cardRef, shareCard, isSharing } = useShareCard(achievement);
  // A route can show where the athlete lives, so each card starts without it.
  const [showsRoute, setShowsRoute] = useState(false);
  const { result: runRoute } = useRunRoute(achievement.routeId);
  const cardProps = {
    achievement: showsRoute ? { ...achievement, runRoute } : achievement,
    hasShadow: cardStyle === 'shadow',
  };

  const footer = (
    <>
      {runRoute && <SwitchRow title="Show my route" value={showsRoute} onChange={setShowsRoute} />}
      <SegmentedControl
        label="Card style"
        options={STYLE_OPTIONS}
        value={cardStyle}
        onChange={setCardStyle}
      />
      <Button label="Share card" icon="share-outline" isLoading={isSharing} onPress={shareCard} />
    </>
  );

  // Android captures a view at its size on screen, so a full-size copy lies beside the screen.
  return (
    <View style={styles.screen}>
      <View aria-hidden style={styles.offscreen}>
        <ShareCard ref={cardRef} width={IMAGE_WIDTH_PX / PixelRatio.get()} {...cardProps} />
      </View>
      <Screen header={<ScreenHeader title="Share" hasBackButton />} footer={footer}>
        <ShareCardPreview {...cardProps} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  offscreen: { position: 'absolute', left: '100%' },
});
