import Icon from './Icon';
import Photo from './Photo';
import Text from './Text';

function getInitials(name) {
  const words = name
    .split(/[\s_]+/)
    .filter(Boolean)
    .slice(0, 2);
  return words.map((word) => Array.from(word)[0].toUpperCase()).join('');
}

/** `profile` is `{ id, displayName, avatarUrl }`. The name is always written beside an avatar. */
export default function Avatar({ profile: { id, displayName, avatarUrl }, size = 44, style }) {
  const initialsStyle = { fontSize: size * 0.36, lineHeight: size * 0.5 };

  return (
    <Photo
      url={avatarUrl}
      tintId={id}
      style={[{ width: size, height: size, borderRadius: size }, style]}
    >
      {!avatarUrl && displayName ? (
        <Text
          aria-hidden
          variant="rowTitle"
          color="onTint"
          allowFontScaling={false}
          style={initialsStyle}
        >
          {getInitials(displayName)}
        </Text>
      ) : null}
      {!avatarUrl && !displayName && <Icon name="account-outline" size={size / 2} color="onTint" />}
    </Photo>
  );
}
