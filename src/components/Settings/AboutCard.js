import Card from 'common/Card/Card';
import DisclaimerText from 'common/DisclaimerText/DisclaimerText';
import {BodyText, CaptionText, StrongText} from 'common/Text/Text';
import useServices from 'hooks/useServices';

const CREDITS = [
  'Poppins typeface by the Poppins Project Authors (SIL Open Font License 1.1).',
  'Pictures from Noto Emoji by Google (Apache License 2.0).',
  'Icons from Lucide (ISC License).',
];

const AboutCard = () => {
  const {appInfo} = useServices();
  return (
    <Card title="About">
      <StrongText>{`TenTurns ${appInfo.appVersion}`}</StrongText>
      <DisclaimerText />
      <BodyText>No data leaves this tablet unless you export it.</BodyText>
      <CaptionText>{CREDITS.join('\n')}</CaptionText>
    </Card>
  );
};

export default AboutCard;
