import { Platform, Pressable, StyleSheet } from 'react-native';
import { HOVER_TINT } from '../../styles/colors.js';

// react-native-web activates only role="button" on Space; ARIA requires it of these roles too.
const SPACE_ACTIVATED_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a Pressable with pressed, hovered and disabled states. */
export function Touchable({ role = 'button', disabled = false, onPress, style, ...pressableProps }) {
  function handleKeyDown(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      {...(Platform.OS === 'web' && SPACE_ACTIVATED_ROLES.includes(role) && { onKeyDown: handleKeyDown })}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // Only browsers report hover. An image tints any background colour, and follows the control's corners.
  hovered: { backgroundImage: `linear-gradient(${HOVER_TINT}, ${HOVER_TINT})` },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
