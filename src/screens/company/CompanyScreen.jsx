import Briefcase from 'lucide-react-native/icons/briefcase';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import StateMessage from '../../components/common/StateMessage';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useCompanyLink } from '../../hooks/useCompany';
import CompanyLinkDetail from './CompanyLinkDetail';
import CompanySearch from './CompanySearch';

export default function CompanyScreen() {
  const linkQuery = useCompanyLink();
  const { hasDirectory } = useCapabilities();

  function renderContent(link) {
    if (link) {
      return <CompanyLinkDetail link={link} />;
    }
    return hasDirectory ? (
      <CompanySearch />
    ) : (
      <ScrollContent>
        <StateMessage
          icon={Briefcase}
          title="No company directory yet"
          message="Saakh isn't linked to a company directory, so you can't connect your employer for now. Everything else works without it."
        />
      </ScrollContent>
    );
  }

  return (
    <Screen title="Company">
      <QueryView query={linkQuery} skeleton="panel">
        {renderContent}
      </QueryView>
    </Screen>
  );
}
