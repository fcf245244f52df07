import { PolicyView } from '../../components/help';

export default function PrivacyScreen() {
  return <PolicyView name="privacy" illustration="lock" />;
}
