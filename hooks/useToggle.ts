import { useState } from "react";

export interface Toggle {
  isOn: boolean;
  turnOn: () => void;
  turnOff: () => void;
  flip: () => void;
}

// Whether a dialog or a folded part is open.
export function useToggle(): Toggle {
  const [isOn, setIsOn] = useState(false);
  return {
    isOn,
    turnOn: () => setIsOn(true),
    turnOff: () => setIsOn(false),
    flip: () => setIsOn(!isOn),
  };
}
