@import 'leaflet/dist/leaflet.css';

.map {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: transparent;
}

.map-marker {
  width: 100%;
  height: 100%;
  padding: 0;
  border: 2.5px solid white;
  border-radius: 50%;
  color: white;
  font: 12px / 1 Poppins-SemiBold;
  white-space: nowrap;
  cursor: pointer;
}
