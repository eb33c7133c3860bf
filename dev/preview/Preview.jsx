import OptionsPanel from './OptionsPanel';
import ShareSheet from './ShareSheet';

/** The phone frame and the panel. In a narrow window, preview.css leaves only the app. */
export default function Preview({ options, services, children }) {
  return (
    <div className="preview">
      <main id="app">{children}</main>
      <OptionsPanel options={options} notifications={services.notifications} />
      <ShareSheet sharing={services.sharing} />
    </div>
  );
}
