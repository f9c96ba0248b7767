import Card from 'common/Card/Card';
import DisclaimerText from 'common/DisclaimerText/DisclaimerText';

const AboutCard = () => (
  <Card title="Disclaimer">
    <DisclaimerText />
  </Card>
);

export default AboutCard;
