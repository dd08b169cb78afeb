import { AppText } from '../base/AppText.jsx';

export function ErrorCode({ code, ...textProps }) {
  return (
    <AppText variant="caption" color="textSecondary" {...textProps}>
      {`Code: ${code}`}
    </AppText>
  );
}
