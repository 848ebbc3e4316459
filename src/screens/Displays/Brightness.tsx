import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '../../components/Field';
import { layout } from '../../components/layout';
import { Stepper } from '../../components/Stepper';
import { BRIGHTNESS, type Display } from '../../domain/display/display';
import { useAppDispatch } from '../../hooks/useStore';
import { useColors } from '../../hooks/useTheme';
import { assignDisplay } from '../../redux/slices/displays';
import { useStyles } from './DisplaysScreen.styles';

const THUMB_SIZE = 32;

export function Brightness({ display }: { display: Display }): ReactElement {
  const { primary, outline } = useColors();
  const dispatch = useAppDispatch();
  const change = (brightness: number): void => dispatch(assignDisplay(display.id, { brightness }));
  return (
    <Field label={`Brightness ${display.brightness}`}>
      <Stepper
        label={`brightness of ${display.name}`}
        value={display.brightness}
        {...BRIGHTNESS}
        onChange={change}
      >
        {/* A screen reader has the buttons beside it. */}
        <View aria-hidden style={useStyles().slider}>
          <Slider
            value={display.brightness}
            minimumValue={BRIGHTNESS.min}
            maximumValue={BRIGHTNESS.max}
            step={1}
            tapToSeek
            thumbSize={THUMB_SIZE}
            thumbTintColor={primary}
            minimumTrackTintColor={primary}
            maximumTrackTintColor={outline}
            onSlidingComplete={change}
            style={layout.fill}
          />
        </View>
      </Stepper>
    </Field>
  );
}
