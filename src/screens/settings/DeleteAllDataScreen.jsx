import { useStore } from 'react-redux';
import { useNotifications } from '../../context/NotificationContext';
import DeleteAllDataForm from './DeleteAllDataForm';

export default function DeleteAllDataScreen({ navigation }) {
  const store = useStore();
  const { cancelAll, synchronize } = useNotifications();

  // The records go last: after any failure they are intact, and the user can try again.
  async function deleteRecords() {
    try {
      await cancelAll();
      await store.deleteAllRecords();
    } catch (error) {
      synchronize();
      throw error;
    }
  }

  return (
    <DeleteAllDataForm
      deleteRecords={deleteRecords}
      onBack={navigation.goBack}
    />
  );
}
