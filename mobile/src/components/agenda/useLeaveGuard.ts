import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

/** While `isDirty`, holds back every way off the screen until the member has answered. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ leave: () => void }>();
  usePreventRemove(isDirty, ({ data }) =>
    setHeld({ leave: () => navigation.dispatch(data.action) }),
  );
  return held && { leave: held.leave, stay: () => setHeld(undefined) };
}
