import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goHome, useNavigator } from '../infrastructure/react/routes';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { ArrowLeftIcon } from './icons';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export interface PageFrameProps {
  title: string;
  /** Text, or a component that gives text. */
  subtitle?: ReactNode;
  /** Beside the title. */
  actions?: ReactNode;
  /** A bar that stays above the keyboard and the home bar. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** For tables and charts, which use the room of a wide window. */
  wide?: boolean;
}

/** The classes that centre content at the page's width. */
export function pageColumn(wide?: boolean): string {
  return `w-full self-center ${wide ? 'max-w-6xl' : 'max-w-3xl'}`;
}

/** The header, safe areas and keyboard handling of a screen whose content scrolls by itself. */
export function PageFrame({
  title,
  subtitle,
  actions,
  footer,
  floating,
  wide,
  children,
}: PageFrameProps & { children: ReactNode }): ReactElement {
  const navigator = useNavigator();
  const insets = useSafeAreaInsets();
  const { key } = useRoute();
  const { type, routes } = navigator.getState();
  const stacked = type === 'stack';
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: stacked ? insets.bottom : 0,
  };
  const goBack = (): void => (routes[0]?.key === key ? goHome(navigator) : navigator.goBack());
  return (
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-padding.paddingBottom} style={styles.fill}>
      <View className="flex-1 bg-background" style={padding}>
        <View
          className={`min-h-16 flex-row items-center gap-1 py-2 pr-2 ${stacked ? 'pl-1' : 'pl-4'} ${pageColumn(wide)}`}
        >
          {stacked && <IconButton label="Back" glyph={ArrowLeftIcon} onPress={goBack} />}
          <View className="flex-1">
            <AppText role="heading" aria-level={1} variant={stacked ? 'heading' : 'title'} numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        <View className="flex-1 border-t border-border">
          {children}
          {floating && (
            <View pointerEvents="box-none" className="absolute inset-x-0 bottom-4">
              <View pointerEvents="box-none" className={`items-end px-4 ${pageColumn(wide)}`}>
                {floating}
              </View>
            </View>
          )}
        </View>
        {footer && (
          <View className="border-t border-border bg-card">
            <View className={`gap-2 px-4 py-3 ${pageColumn(wide)}`}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScrollingProps extends PageFrameProps {
  /** Pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

function useRefreshControl(onRefresh: ScrollingProps['onRefresh']): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    onRefresh?.().finally(() => setRefreshing(false));
  };
  return onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

function contentClasses({ wide, floating }: PageFrameProps): string {
  return `px-4 pt-3 ${floating ? 'pb-24' : 'pb-8'} ${pageColumn(wide)}`;
}

export function Page({
  children,
  onRefresh,
  scrollRef,
  ...frame
}: ScrollingProps & { children: ReactNode; scrollRef?: Ref<ScrollView> }): ReactElement {
  return (
    <PageFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerClassName={`gap-3 ${contentClasses(frame)}`}
      >
        {children}
      </ScrollView>
    </PageFrame>
  );
}

interface ListPageProps<Row> extends ScrollingProps, Pick<FlatListProps<Row>, 'onEndReached'> {
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** Above the rows, scrolling with them. */
  children?: ReactNode;
  empty?: ReactElement;
}

/** A page around a virtualized list. */
export function ListPage<Row>({
  rows,
  keyOf,
  renderRow,
  children,
  empty,
  onRefresh,
  onEndReached,
  ...frame
}: ListPageProps<Row>): ReactElement {
  return (
    <PageFrame {...frame}>
      <FlatList
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View className="pb-2">{renderRow(item)}</View>}
        ListHeaderComponent={children ? <View className="gap-3 pb-3">{children}</View> : null}
        ListEmptyComponent={empty}
        onEndReached={onEndReached}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerClassName={contentClasses(frame)}
      />
    </PageFrame>
  );
}
