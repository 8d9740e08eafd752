import { Divider } from 'react-native-paper';

export function Separator() {
  return <Divider bold />;
}
