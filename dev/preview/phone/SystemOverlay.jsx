import {useSyncExternalStore} from 'react';
import {getLocalTime} from '../../../src/domain/time';
import {Icon} from '../Icon';
import {useCompanyTime} from '../useCompanyTime';
import {useObservable} from '../useObservable';

/** What the operating system draws over the app. */
export function SystemOverlay({phone}) {
  const {subscribe, getNotification} = phone.adapters.backgroundService;
  const notification = useSyncExternalStore(subscribe, getNotification);
  const {isInBackground, isOffline} = useObservable(phone.settings);
  const {timeMs, timeZone} = useCompanyTime(phone);
  const time = getLocalTime(timeMs, timeZone);

  return (
    <>
      {isInBackground && (
        <LockScreen
          time={time}
          notification={notification}
          onUnlock={() => phone.settings.updateState({isInBackground: false})}
        />
      )}
      {/* CSS renders the time, so that tests' text locators cannot match it. */}
      <div className="status-bar" data-time={time}>
        {notification && <Icon name="map-marker-radius" />}
        <span className="status-bar-indicators">
          <Icon name={isOffline ? 'airplane' : 'signal-cellular-3'} />
          {!isOffline && <Icon name="wifi" />}
          <Icon name="battery-80" />
        </span>
      </div>
    </>
  );
}

function LockScreen({time, notification, onUnlock}) {
  return (
    <button className="lock-screen" data-time={time} onClick={onUnlock}>
      {notification && (
        <span className="notification">
          <small>
            <Icon name="map-marker-radius" /> Fieldstride
          </small>
          <strong>{notification.title}</strong>
          {notification.description}
        </span>
      )}
      <span className="lock-screen-hint">Click to return to the app</span>
    </button>
  );
}
