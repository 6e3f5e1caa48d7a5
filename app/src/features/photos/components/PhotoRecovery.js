import { useEffect } from "react";
import { showError } from "../../../components/toast";
import useRuntime from "../../../hooks/useRuntime";
import useWorkspace from "../../../hooks/useWorkspace";
import { recoverPhotos } from "../lib/picking";

/** Shows nothing. When a workspace opens, it looks for a photo that the app's end cut off. */
const PhotoRecovery = () => {
  const workspace = useWorkspace();
  const { camera } = useRuntime().services;
  useEffect(
    () => void recoverPhotos({ ...workspace, camera }).catch(showError),
    [workspace, camera],
  );
  return null;
};

export default PhotoRecovery;
