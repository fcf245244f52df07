import { PolicyView } from '../../components/help';

export default function CommunityRulesScreen() {
  return <PolicyView name="rules" illustration="handshake" />;
}
