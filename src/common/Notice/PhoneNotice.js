import useLayout from 'hooks/useLayout';
import Notice from './Notice';

const PhoneNotice = () => {
  const {isCompact} = useLayout();
  return (
    isCompact && (
      <Notice message="TenTurns works on a phone, but a tablet is recommended." />
    )
  );
};

export default PhoneNotice;
