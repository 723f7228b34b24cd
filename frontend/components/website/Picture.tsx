import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSiteFiles } from '../../hooks/website/useSiteFiles';
import { SERVER_URL } from '../../platform/serverAddress';
import { Icon } from '../primitives/Icon';
import { radius } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';

export interface PictureProps {
  orgId: string;
  id: string | null;
  /** A logo is shown whole. A photo fills its frame. */
  shape: 'logo' | 'photo';
}

/** An uploaded picture, small. It stays off the disk, since it may be for members only. */
export function Picture({ orgId, id, shape }: PictureProps): ReactNode {
  const styles = useStyles();
  const url = useSiteFiles(orgId, 'picture').data?.find((picture) => picture.id === id)?.previewUrl;
  return (
    <View aria-hidden style={[styles.frame, styles[shape]]}>
      {url ? (
        <Image
          alt=""
          source={SERVER_URL + url}
          cachePolicy="memory"
          contentFit={shape === 'logo' ? 'contain' : 'cover'}
          style={styles.picture}
        />
      ) : (
        <Icon name="image" size={24} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.inset,
  },
  logo: { width: 60 },
  photo: { width: 96 },
  picture: { width: '100%', height: '100%' },
}));
