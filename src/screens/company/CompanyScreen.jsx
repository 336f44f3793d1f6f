import Screen from '../../components/common/Screen';

export default function CompanyScreen() {
  return <Screen title="Company" />;
}
