import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleComponentText(component: ForwardRefComponent, fontScale: number): void {
  const { render } = component;
  component.render = (props, ref) => {
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return render(
      props.allowFontScaling === false ? props : { ...props, style: [props.style, scaledStyle] },
      ref,
    );
  };
}

/** Stands in for the phone's text size setting, which react-native-web does not have. */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  scaleComponentText(Text as unknown as ForwardRefComponent, fontScale);
  scaleComponentText(TextInput as unknown as ForwardRefComponent, fontScale);

  const setWindowScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  setWindowScale();
  Dimensions.addEventListener('change', setWindowScale);
}
